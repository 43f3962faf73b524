/** Renders the brand mark into the icon and launch images of both native projects. */
import { chromium } from "@playwright/test";
import which from "which";
import {
  MARK_BACKGROUND_COLOR,
  MARK_CORNER_RADIUS,
  MARK_PATHS,
  MARK_VIEW_BOX_SIZE,
} from "../src/theme/brand-mark-paths";

const IOS_ASSETS = "ios/Vertecor/Images.xcassets";
const ANDROID_RESOURCES = "android/app/src/main/res";
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const LAUNCH_MARK_POINTS = 112;
const LEGACY_ICON_POINTS = 48;
const ADAPTIVE_ICON_POINTS = 108;

/** In view box units. It keeps the mark inside the 66 dp circle that no launcher mask crops. */
const ADAPTIVE_ICON_MARGIN = 34;

function createSvg(background: string, margin = 0): string {
  const size = MARK_VIEW_BOX_SIZE + 2 * margin;
  const paths = MARK_PATHS.map(
    ({ data, color }) => `<path d="${data}" fill="${color}" fill-rule="evenodd"/>`,
  );
  return `<svg viewBox="${-margin} ${-margin} ${size} ${size}">${background}${paths.join("")}</svg>`;
}

function createTile(cornerRadius: number): string {
  const size = MARK_VIEW_BOX_SIZE;
  return `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${MARK_BACKGROUND_COLOR}"/>`;
}

interface IconImage {
  path: string;
  pixels: number;
  svg: string;
  isOpaque?: boolean;
}

function listImages(): IconImage[] {
  const roundedSvg = createSvg(createTile(MARK_CORNER_RADIUS));
  return [
    // iOS applies its own mask, and the App Store rejects an icon with an alpha channel.
    {
      path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
      pixels: 1024,
      svg: createSvg(createTile(0)),
      isOpaque: true,
    },
    ...[2, 3].map((scale) => ({
      path: `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`,
      pixels: LAUNCH_MARK_POINTS * scale,
      svg: roundedSvg,
    })),
    {
      path: `${ANDROID_RESOURCES}/drawable-nodpi/launch_mark.png`,
      pixels: LAUNCH_MARK_POINTS * ANDROID_DENSITIES.xxxhdpi,
      svg: roundedSvg,
    },
    ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
        pixels: LEGACY_ICON_POINTS * scale,
        svg: roundedSvg,
      },
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
        pixels: ADAPTIVE_ICON_POINTS * scale,
        svg: createSvg("", ADAPTIVE_ICON_MARGIN),
      },
    ]),
  ];
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: which.sync("chromium") });
  try {
    const page = await browser.newPage();
    for (const { path, pixels, svg, isOpaque } of listImages()) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({ path, omitBackground: !isOpaque });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
