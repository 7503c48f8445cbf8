export { default } from "../../components/venue/profile/VenueProfileScreen";
