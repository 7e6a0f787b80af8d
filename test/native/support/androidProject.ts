import { findElements, readText, readXml } from "./projectFiles";

export const MAIN_MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";
export const MAIN_ACTIVITY_PATH =
  "android/app/src/main/java/com/tocki/app/MainActivity.kt";
export const RESOURCE_DIRECTORY = "android/app/src/main/res";

function findNamedElement(parent, name) {
  return findElements(parent, "*").find(
    (element) => element.getAttribute("name") === name,
  );
}

export function readManifestAttribute(tagName, attributeName) {
  const [element] = findElements(readXml(MAIN_MANIFEST_PATH), tagName);
  return element.getAttribute(`android:${attributeName}`);
}

export function readResourceValue(relativePath, name) {
  return findNamedElement(
    readXml(`${RESOURCE_DIRECTORY}/${relativePath}`),
    name,
  ).textContent;
}

export function readStyleItem(styleName, itemName) {
  const styles = readXml(`${RESOURCE_DIRECTORY}/values/styles.xml`);
  return findNamedElement(findNamedElement(styles, styleName), itemName)
    .textContent;
}

export function readGradleSetting(name) {
  return readText("android/app/build.gradle").match(
    new RegExp(`${name} "?([\\w.]+)`),
  )[1];
}
