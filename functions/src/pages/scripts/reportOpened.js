// Runs in the browser. Mail scanners load pages too, so only an interaction counts as an open.
const { openedUrl, reportOnLoad } = document.querySelector("form").dataset;
const listeners = new AbortController();

function reportOpened() {
  listeners.abort();
  navigator.sendBeacon(openedUrl);
}

if (reportOnLoad === "true") {
  reportOpened();
} else {
  for (const eventName of ["pointerdown", "keydown", "change"]) {
    document.addEventListener(eventName, reportOpened, { signal: listeners.signal });
  }
}
