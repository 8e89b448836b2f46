// On a phone, Date takes these times, so the import cannot leave them to it.
import { importFile, open, phone, sees } from "../../support/app";

test.each([
  ["2027-13-01T00:00:00.000Z", "2028-01-01T00:00:00.000Z"],
  ["2027-01-10T25:00:00.000Z", "2027-01-11T01:00:00.000Z"],
  ["2027-01-10T09:61:00.000Z", "2027-01-10T10:01:00.000Z"],
  ["2027-01-10T09:00:00+99:00", "2027-01-06T06:00:00.000Z"],
])("import refuses %s, which Date rolls over to %s", async (time, rolledOver) => {
  await phone.data.create();
  const backup = JSON.parse(await phone.data.exportText());
  backup.releases[0].scheduledAt = time;
  await open("/settings");
  expect(new Date(time).toISOString()).toBe(rolledOver);
  await importFile(JSON.stringify(backup));
  sees(/^Backup could not be read/);
});
