export { default } from "../../components/accounts/SignInScreen";
