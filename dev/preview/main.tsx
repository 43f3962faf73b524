import { createRoot } from "react-dom/client";
import { App } from "../../src/app";
import { createBrowserServices } from "../stand-ins/browser-services";
import { createPreviewControls } from "./preview-controls";
import { seedSamplePatients } from "./sample-patients";

const MAX_PHONE_WIDTH = 500;

async function renderPreview(): Promise<void> {
  const root = createRoot(document.getElementById("root")!);
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    // An iframe gives the app a phone-sized window, which its modals and `Dimensions` follow.
    root.render(<iframe className="phone-frame" title="Vertecor" src={location.href} />);
    return;
  }
  const services = await createBrowserServices();
  // Only `npm run dev` sets it.
  const samplesUrl: string | undefined = import.meta.env.VITE_SAMPLE_PATIENTS_URL;
  if (samplesUrl !== undefined) {
    await seedSamplePatients(services, samplesUrl);
  }
  window.preview = createPreviewControls(services);
  root.render(<App services={services} />);
}

void renderPreview();
