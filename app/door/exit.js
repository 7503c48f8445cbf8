export { default } from "../../components/door/ExitScreen";
