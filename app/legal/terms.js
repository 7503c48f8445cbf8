import LegalDocumentScreen from "../../components/accounts/LegalDocumentScreen";

export default function TermsRoute() {
  return <LegalDocumentScreen name="terms" />;
}
