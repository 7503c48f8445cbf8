export { default } from "../../../components/venue/VenueSettingsScreen";
