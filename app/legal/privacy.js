import LegalDocumentScreen from "../../components/accounts/LegalDocumentScreen";

export default function PrivacyRoute() {
  return <LegalDocumentScreen name="privacy" />;
}
