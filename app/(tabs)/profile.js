export { default } from "../../components/accounts/ProfileScreen";
