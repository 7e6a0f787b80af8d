import "./phone.css";
import "./preview.css";

import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { getElement } from "./getElement";
import { PreviewPanel } from "./PreviewPanel";
import { createPreviewServices } from "./services/createPreviewServices";

createRoot(getElement("phone")).render(
  <App services={createPreviewServices()} />,
);
createRoot(getElement("panel")).render(<PreviewPanel />);
