import { Dimensions, type TextProps } from "react-native";

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

let fontScale = 1;

// react-native-web always reports 1. This listener runs before those of the app's components.
Dimensions.addEventListener("change", ({ window }) => {
  window.fontScale = fontScale;
});

/** react-native-web drops the font scaling props, so they are read from the element's component. */
function findMaxFontScale(element: Element): number | undefined {
  const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return undefined;
}

/** Applies the phone's text size setting to the text that is rendered now. SVG text ignores it. */
export async function setFontScale(scale: number): Promise<void> {
  fontScale = scale;
  visualViewport!.dispatchEvent(new Event("resize"));
  await new Promise(requestAnimationFrame);
  for (const element of document.querySelectorAll<HTMLElement>("div, span, h1, input, textarea")) {
    const maxScale = findMaxFontScale(element);
    if (maxScale !== undefined) {
      element.style.setProperty("text-size-adjust", `${Math.min(scale, maxScale) * 100}%`);
    }
  }
}
