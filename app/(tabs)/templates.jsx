export { default } from "../../components/templates/TemplateList";
