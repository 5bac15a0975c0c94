/** In ascending order of strength. */
export const STRENGTHS = ['mawdu', 'daif', 'hasan', 'sahih'] as const;
export type Strength = (typeof STRENGTHS)[number];

const LABEL_PATTERNS: Record<Strength, RegExp> = {
  mawdu: /Mawdu|موضوع/i,
  daif: /Daif|Shadh|Munkar|ضعيف|ضعف|شاذ|منكر|(^| )واه|منقطع|انقطاع|لم يصح|(ليس ب|غير )صحيح/i,
  hasan: /Hasan|(^| )(حسن|جيد|قوي)/i,
  sahih: /Sahih|صحيح|على شرط/i,
};

/** Returns the lowest strength that `label` names, so "Hasan Sahih" is `hasan`. */
export function parseGradeLabel(label: string): Strength | undefined {
  return STRENGTHS.find(strength => LABEL_PATTERNS[strength].test(label));
}
