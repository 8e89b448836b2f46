export { default } from "../../components/dashboard/Dashboard";
