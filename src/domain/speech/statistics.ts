export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / (values.length || 1);
}

export function quantile(values: number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.round(share * (sorted.length - 1))] ?? 0;
}

export function median(values: number[]): number {
  return quantile(values, 0.5);
}

export function correlation(a: number[], b: number[]): number {
  const covariance = (x: number[], y: number[]) =>
    mean(x.map((value, i) => value * (y[i] ?? 0))) - mean(x) * mean(y);
  return covariance(a, b) / Math.sqrt(covariance(a, a) * covariance(b, b)) || 0;
}
