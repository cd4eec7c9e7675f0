import { useEffect, useEffectEvent, useState } from "react";

/** Returns the remaining seconds and their setter. Null is off, so setting it cancels the timer. */
export function useSelfTimer(
	onElapsed: () => void,
): [number | null, (remainingSec: number | null) => void] {
	const [remainingSec, setRemainingSec] = useState<number | null>(null);
	const handleElapsed = useEffectEvent(onElapsed);

	useEffect(() => {
		if (remainingSec === null) {
			return;
		}
		const timeout = setTimeout(() => {
			setRemainingSec(remainingSec > 1 ? remainingSec - 1 : null);
			if (remainingSec === 1) {
				handleElapsed();
			}
		}, 1000);
		return () => clearTimeout(timeout);
	}, [remainingSec]);

	return [remainingSec, setRemainingSec];
}
