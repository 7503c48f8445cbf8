export { default } from "../../../components/venue/offers/VenueOffersScreen";
