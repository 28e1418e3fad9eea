import { LegalScreen } from "../src/components/legal/LegalScreen";

export default function PrivacyRoute() {
  return <LegalScreen documentName="privacy" />;
}
