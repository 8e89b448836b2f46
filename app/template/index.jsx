// With no id, the editor starts a new template.
export { default } from "./[id]";
