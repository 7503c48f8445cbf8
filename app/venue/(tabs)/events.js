export { default } from "../../../components/venue/events/VenueEventsScreen";
