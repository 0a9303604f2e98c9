import { assertString } from "./assertString";
import { createFakeResult } from "./createFakeResult";

export function createFakeLinks() {
  const calls = [];
  const { getResult, setResult } = createFakeResult(() => {});

  async function recordCall(call) {
    await getResult();
    calls.push(call);
  }

  return {
    async openUrl(url) {
      assertString("url", url);
      await recordCall({ type: "url", url });
    },

    async openPage(url) {
      if (!/^https?:\/\//.test(url)) {
        throw new Error(`openPage requires an http or https url; received "${url}"`);
      }
      await recordCall({ type: "page", url });
    },

    openSettings: () => recordCall({ type: "settings" }),
    calls,
    setError: setResult,
  };
}

export function createFakeSharing() {
  const calls = [];
  const fileNames = new Set();
  return {
    async shareUrl(url) {
      assertString("url", url);
      calls.push({ type: "url", url });
    },

    async shareText(text) {
      assertString("text", text);
      calls.push({ type: "text", text });
    },

    async shareFile(file) {
      assertString("fileName", file.fileName);
      assertString("mimeType", file.mimeType);
      assertString("base64 or text", file.base64 ?? file.text);
      calls.push({ type: "file", ...file });
      fileNames.add(file.fileName);
    },

    async deleteSharedFiles() {
      fileNames.clear();
    },

    getFileNames: () => [...fileNames],
    calls,
  };
}
