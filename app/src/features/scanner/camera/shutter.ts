import { withCode } from '@folio/contract/errors';
import type { Shot } from '../../../services/camera';
import { createQueue } from '../../../storage/queue';

/** A shot that began longer before the tap may show the hand that was still turning the page. */
const ADOPTION_MS = 250;

interface Flight {
  startedAt: number;
  shot: Promise<Shot>;
  isAdopted: boolean;
}

/** Shares the camera, which takes one shot at a time, between the live outline and the user's taps. */
export class Shutter {
  private readonly inTurn = createQueue();
  /** The shot that is being taken for the outline. */
  private flight?: Flight;

  constructor(private readonly takeShot: () => Promise<Shot>) {}

  /** A small picture for the outline, or nothing if a tap has taken the shot for itself. */
  async glimpse(): Promise<string | undefined> {
    const shot = await this.inTurn(async () => {
      const flight = (this.flight = { startedAt: Date.now(), shot: this.takeShot(), isAdopted: false });
      const taken = await flight.shot.finally(() => (this.flight = undefined));
      return flight.isAdopted ? undefined : taken;
    });
    return shot?.glimpse().finally(shot.release);
  }

  /** The shot for a tap: the one in flight if it has only just begun, and else the next. The caller releases it. */
  press(): Promise<Shot> {
    return (this.adoptFlight() ?? this.inTurn(this.takeShot)).catch((error: unknown) => {
      throw withCode(error, 'cameraFailed');
    });
  }

  private adoptFlight(): Promise<Shot> | undefined {
    const { flight } = this;
    if (!flight || flight.isAdopted || Date.now() - flight.startedAt > ADOPTION_MS) return undefined;
    flight.isAdopted = true;
    return flight.shot;
  }
}
