import { enterText, pressButton } from './renderApp';

export async function submitKitCode(code) {
  await enterText('Code on the card', code);
  await pressButton('Link my kit');
}
