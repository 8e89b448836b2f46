import { Directory, File, Paths } from "expo-file-system";
import { remove, writeOrRemove } from "./disk";

// Holds texts outside the heap until `discard`. `keep(text)` resolves to a function that reads it.
export const openScratch = () => {
  const folder = new Directory(Paths.cache, "scratch");
  const discard = () => remove(folder);
  // What an app that was ended left behind.
  discard();
  let count = 0;

  const keep = async (text) => {
    const file = new File(folder, String((count += 1)));
    await writeOrRemove(folder, () => {
      file.create({ intermediates: true });
      file.write(text);
    });
    return () => file.text();
  };
  return { keep, discard };
};
