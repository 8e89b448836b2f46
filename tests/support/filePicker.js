// What each system's file picker does with the file that the user chooses.
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { disk } from "./fileSystemStandIn";

export const USERS_FILE = Platform.select({
  ios: "file:///iCloud/backup.json",
  android: "content://downloads/document/7",
});

const copied = (from, to) => {
  disk.files.set(to, disk.files.get(from));
  return to;
};

// `reported` overrides what the picker says of the file, such as its size.
export const willPick = (bytes, reported) => {
  disk.files.set(USERS_FILE, bytes);
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true }) => {
    // iOS always makes a copy. Android hands over the user's own file.
    let uri = Platform.OS === "ios" ? copied(USERS_FILE, "file:///Inbox/backup.json") : USERS_FILE;
    if (copyToCacheDirectory) uri = copied(uri, "file:///cache/DocumentPicker/copy.json");
    return { canceled: false, assets: [{ uri, size: bytes.length, ...reported }] };
  });
};

export const willCancelPick = () =>
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
