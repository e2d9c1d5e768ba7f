import { execFileSync } from "node:child_process";

import { expect, type Locator, type Page } from "@playwright/test";

import type { ApiUser } from "./api";
import { getButton } from "./app";

const DRAW_SIDEWAYS_PHOTO = `
import sys
from PIL import ExifTags, Image
exif = Image.Exif()
exif[ExifTags.Base.Orientation] = 6
Image.new("RGB", (400, 300), "teal").save(sys.stdout.buffer, "JPEG", exif=exif)
`;

/** A 400x300 JPEG with EXIF orientation 6, as from a phone that was held upright. */
export const PHOTO = {
  name: "walk.jpg",
  mimeType: "image/jpeg",
  buffer: execFileSync("server/.venv/bin/python", ["-c", DRAW_SIDEWAYS_PHOTO]),
};

export const DOCUMENT = {
  name: "scan.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.4\n%%EOF\n"),
};

/** Records a few frames of a canvas, in a codec that this browser can also play. */
export async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement("canvas");
    const context = canvas.getContext("2d");
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: "video/mp4" });
    const recording = new Promise(
      (resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)),
    );
    recorder.start();
    for (let frameIndex = 0; frameIndex < 60; frameIndex += 1) {
      context.fillRect(frameIndex, 0, 10, 10);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return Array.from(new Uint8Array(await (await recording).arrayBuffer()));
  });
  return { name: "trot.mp4", mimeType: "video/mp4", buffer: Buffer.from(bytes) };
}

export async function chooseFiles(button: Locator, ...files) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent("filechooser"),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Adds files to the animal whose record is open. */
export async function addMedia(page: Page, ...files) {
  await getButton(page, "Add media").first().click();
  await chooseFiles(getButton(page, "Choose files"), ...files);
}

export async function uploadMedia(user: ApiUser, file, fields) {
  const response = await user.request.post("/media", {
    headers: user.headers,
    multipart: { ...fields, file },
  });
  expect(response.ok(), await response.text()).toBe(true);
  return response.json();
}
