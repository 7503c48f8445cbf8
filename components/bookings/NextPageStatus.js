export { default, fetchNextPageIfIdle } from "../ui/NextPageStatus";
