export { default } from "../../../components/venue/offers/NewOfferScreen";
