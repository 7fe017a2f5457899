// Each summary of an empty list is 0.

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: number[]): number {
  return sum(values) / (values.length || 1);
}

export function quantile(values: number[], share: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.round(share * (sorted.length - 1))] ?? 0;
}

export function median(values: number[]): number {
  return quantile(values, 0.5);
}

export function covariance(a: number[], b: number[]): number {
  const [meanA, meanB] = [mean(a), mean(b)];
  return mean(a.map((value, i) => (value - meanA) * ((b[i] ?? 0) - meanB)));
}

export function deviation(values: number[]): number {
  return Math.sqrt(covariance(values, values));
}

export function standardised(values: number[]): number[] {
  const [centre, spread] = [mean(values), deviation(values) || 1];
  return values.map(value => (value - centre) / spread);
}

/** Pearson's coefficient, or 0 if either list is constant. */
export function correlation(a: number[], b: number[]): number {
  const [meanA, meanB] = [mean(a), mean(b)];
  let products = 0;
  let squaresA = 0;
  let squaresB = 0;
  a.forEach((value, i) => {
    const offsetA = value - meanA;
    const offsetB = (b[i] ?? 0) - meanB;
    products += offsetA * offsetB;
    squaresA += offsetA * offsetA;
    squaresB += offsetB * offsetB;
  });
  return products / (Math.sqrt(squaresA * squaresB) || 1);
}

/** At most so many items, evenly spaced. */
export function spreadSample<T>(items: T[], maxCount: number): T[] {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, at) => at % step === 0);
}
