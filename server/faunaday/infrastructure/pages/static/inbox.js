const REFRESH_INTERVAL_MS = 5000;

async function refreshInbox() {
  const response = await fetch(location.href);
  // The server redirects to the sign-in page once the session has ended.
  if (response.redirected) location.assign(response.url);
  if (response.redirected || !response.ok) return;

  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  const [currentList, latestList] = [document, page].map((root) => root.querySelector("main"));
  // Replacing an unchanged list would only lose the keyboard focus.
  if (!currentList.isEqualNode(latestList)) currentList.replaceWith(latestList);
}

setInterval(() => {
  if (!document.hidden) refreshInbox().catch(console.warn);
}, REFRESH_INTERVAL_MS);
