import { LegalScreen } from "../src/components/legal/LegalScreen";

export default function TermsRoute() {
  return <LegalScreen documentName="terms" />;
}
