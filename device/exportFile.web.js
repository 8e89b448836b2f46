let latestUrl;

// In a browser, a file is offered by downloading it.
export const exportFile = async ({ name, mimeType }, fill) => {
  const parts = [];
  await fill((text) => parts.push(new Blob([text])));
  const blob = new Blob(parts, { type: mimeType });
  const offer = async () => {
    URL.revokeObjectURL(latestUrl);
    latestUrl = URL.createObjectURL(blob);
    Object.assign(document.createElement("a"), { href: latestUrl, download: name }).click();
    return true;
  };
  return { size: blob.size, offer };
};
