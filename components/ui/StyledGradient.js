import { LinearGradient } from "expo-linear-gradient";
import { cssInterop } from "nativewind";

cssInterop(LinearGradient, { className: "style" });

/** LinearGradient that accepts `className`. */
export default function StyledGradient(props) {
  return <LinearGradient {...props} />;
}
