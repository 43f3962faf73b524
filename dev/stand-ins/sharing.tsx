import type { ReactElement } from "react";
import type { Clipboard, ShareSheet } from "../../src/core/services/device";
import type { PdfRenderer } from "../../src/core/services/media";
import { updateDeviceState } from "./device-state";
import { openDialog, SystemDialog } from "./system-dialog";

const fileNameByUri = new Map<string, string>();

/** A page cannot write a PDF, so the URI holds the HTML, which the browser can print to one. */
export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, fileName) {
    const uri = URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" }));
    fileNameByUri.set(uri, `${fileName}.pdf`);
    return uri;
  },
};

function showShareSheet(content: ReactElement): Promise<void> {
  return openDialog((close) => (
    <SystemDialog title="Share sheet" onCancel={close}>
      {content}
      <footer>
        <button onClick={() => close()}>Done</button>
      </footer>
    </SystemDialog>
  ));
}

export const shareSheet: ShareSheet = {
  shareText: (text) => showShareSheet(<p className="content">{text}</p>),
  sharePdf: (uri) =>
    showShareSheet(
      <a className="content" href={uri} target="_blank">
        {fileNameByUri.get(uri)}
      </a>,
    ),
};

export const clipboard: Clipboard = {
  async copyText(text) {
    updateDeviceState({ clipboardText: text });
    await navigator.clipboard.writeText(text);
  },
};
