export { default } from "../../components/nights/MyNightsScreen";
