export interface MotionModel {
  /** Spectral density of the random acceleration, in m²/s³. */
  accelerationNoise: number;
  /** In m²/s². */
  initialVelocityVariance: number;
}

/**
 * A one-dimensional constant-velocity Kalman filter, which has no lag at a steady speed. The gain depends only on
 * the variances (in metres) and the time step, so the value can have any linear unit, degrees included.
 */
export class KalmanFilter {
  value: number;
  private velocity = 0;
  private valueVariance: number;
  private covariance = 0;
  private velocityVariance: number;
  private readonly accelerationNoise: number;

  constructor(value: number, variance: number, model: MotionModel) {
    this.value = value;
    this.valueVariance = variance;
    this.velocityVariance = model.initialVelocityVariance;
    this.accelerationNoise = model.accelerationNoise;
  }

  predictState(stepSec: number): void {
    const noise = this.accelerationNoise * stepSec;
    this.value += this.velocity * stepSec;
    this.valueVariance += 2 * stepSec * this.covariance + stepSec ** 2 * (this.velocityVariance + noise / 3);
    this.covariance += stepSec * (this.velocityVariance + noise / 2);
    this.velocityVariance += noise;
  }

  applyMeasurement(measurement: number, variance: number): void {
    const valueGain = this.valueVariance / (this.valueVariance + variance);
    const velocityGain = this.covariance / (this.valueVariance + variance);
    const residual = measurement - this.value;
    this.value += valueGain * residual;
    this.velocity += velocityGain * residual;
    this.velocityVariance -= velocityGain * this.covariance;
    this.covariance *= 1 - valueGain;
    this.valueVariance *= 1 - valueGain;
  }
}
