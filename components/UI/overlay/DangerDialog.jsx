import AppDialog from "./AppDialog";

// Confirms something that cannot be undone. Closes with true when confirmed.
const DangerDialog = ({ confirmLabel, close, ...dialog }) => (
  <AppDialog
    confirm={{ label: confirmLabel, look: "danger", onPress: () => close(true) }}
    onCancel={() => close(false)}
    {...dialog}
  />
);

export default DangerDialog;
