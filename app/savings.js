export { default } from "../components/offers/SavingsScreen";
