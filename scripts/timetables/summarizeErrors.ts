export function summarizeErrors(errorMinutes: number[]): string {
  const maxError = errorMinutes.reduce((max, error) => Math.max(max, error), 0);
  const meanError = errorMinutes.reduce((sum, error) => sum + error, 0) / errorMinutes.length;
  return `${errorMinutes.length} times, max error ${maxError.toFixed(2)} min, mean ${meanError.toFixed(2)} min`;
}
