export { default } from "../../components/root/ThemedStack";
