import type { ReactElement, ReactNode } from "react";
import { createPortal } from "react-dom";
import { createRoot } from "react-dom/client";
import "./system-dialog.css";

interface SystemDialogProps {
  title: string;
  variant?: "sheet" | "full-screen";
  onCancel(): void;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A screen that the operating system draws over the app. */
export function SystemDialog({
  title,
  variant = "sheet",
  onCancel,
  children,
}: SystemDialogProps): ReactElement {
  return createPortal(
    <dialog
      ref={showModal}
      className={`system-dialog ${variant}`}
      aria-label={title}
      onCancel={onCancel}
      // React bubbles a portal's events to the app component that mounted it.
      onClick={(event) => event.stopPropagation()}
    >
      <h2>{title}</h2>
      {children}
    </dialog>,
    document.body,
  );
}

/** Mounts the element that `render` returns until it calls `close`, and resolves to its result. */
export function openDialog<Result = void>(
  render: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const root = createRoot(document.createElement("div"));
  return new Promise((resolve) => {
    root.render(
      render((result) => {
        root.unmount();
        resolve(result);
      }),
    );
  });
}
