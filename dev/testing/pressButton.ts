import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses a button of the rendered app and waits for the updates that it starts. */
export function pressButton(name: string | RegExp): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
