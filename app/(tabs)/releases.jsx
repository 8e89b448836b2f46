export { default } from "../../components/releases/ReleaseList";
