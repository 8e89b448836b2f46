export { default } from "../components/settings/SettingsPage";
