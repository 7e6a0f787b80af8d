import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { IconName } from "../AppIcon";
import { AppDialog } from "../dialogs/AppDialog";
import { ListRow } from "./ListRow";

interface ChoiceRowProps<Value> {
  title: string;
  icon?: IconName;
  choices: { value: Value; label: string; description?: string }[];
  value: Value;
  onValueChange(value: Value): void;
}

/** Shows the selected choice, and opens a dialog that lists all of them. */
export function ChoiceRow<Value>({
  title,
  icon,
  choices,
  value,
  onValueChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsDialogOpen(false);
    onValueChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AppDialog title={title} onDismiss={() => setIsDialogOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {choices.map((choice) => (
              <ListRow
                key={choice.label}
                role="radio"
                aria-checked={choice.value === value}
                icon={
                  choice.value === value ? "radiobox-marked" : "radiobox-blank"
                }
                title={choice.label}
                description={choice.description}
                trailing={null}
                onPress={() => selectValue(choice.value)}
              />
            ))}
          </View>
        </AppDialog>
      )}
    </>
  );
}
