export { default } from "../../components/door/ForgotPinScreen";
