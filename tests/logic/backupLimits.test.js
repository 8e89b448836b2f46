import { readBackup } from "../../util/backup/reader";
import { fileOf } from "../support/driver";

test.each([
  ["3 million own fields", () => `"customFields":[${'{"label":"a"},'.repeat(3_000_000)}{}]`, 5],
  ["a text of 50 MB", () => `"notes":"${"x".repeat(50_000_000)}"`, 25],
])(
  "a release with %s is refused by its place, and read no further",
  async (name, field, megabytes) => {
    const file = fileOf(`{"formatVersion":1,"releases":[{${field()}}]}`);
    const read = jest.spyOn(file, "read");
    await expect(readBackup(file, { onRows: () => {} })).rejects.toMatchObject({
      code: "rowTooLarge",
      detail: { place: "releases[0]" },
    });
    const [lastOffset] = read.mock.lastCall;
    expect(lastOffset).toBeLessThan(megabytes * 1_000_000);
  },
);
