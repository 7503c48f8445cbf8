export { default } from "../../components/events/TonightScreen";
