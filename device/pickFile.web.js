import { getDocumentAsync } from "expo-document-picker";

export const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ type: "*/*" });
  if (canceled) return null;
  const [{ file, uri }] = assets;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
};
