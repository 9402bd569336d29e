export interface LicensedPackage {
  name: string;
  /** SPDX identifiers, or a short name where SPDX has none. All of them apply. */
  licenseIds: string[];
  /** The copyright lines, and any other notice that the license requires. */
  notice: string;
}

/** The content of assets/licenses.json, which `npm run licenses` generates. */
export interface LicenseData {
  packages: LicensedPackage[];
  /** The paragraphs of each license, by identifier. */
  licenseTexts: Record<string, string[]>;
}
