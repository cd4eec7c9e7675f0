import { range } from "lodash";
import { saveNamedHobby } from "@dev/testing/openTestStore";
import { pickItem, resolveStep } from "@dev/testing/planSteps";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { backUpAccount } from "./backUpAccount";
import { ITEM_STEPS, PLAN_STEPS, SYNC_STEPS, syncAndKill } from "./historySteps";
import { createManualPhone, signUpUser, syncPhones } from "./manualPhone";

/** Runs a history, and then syncs every phone and a new one. Returns the items that no user removed. */
export async function simulateHistory({ phoneCount, steps }) {
	const auth = await signUpUser();
	let timeMs = Date.parse("2027-03-01T10:00Z");
	const phones = await Promise.all(range(phoneCount).map(() => createManualPhone(auth, timeMs)));
	saveNamedHobby(phones[0].store, "Hobby 0", { perWeek: 4 });
	for (const phone of phones) {
		// The items that can have reached this phone.
		phone.receivedItems = new Set();
		await phone.syncRecords();
	}

	const sentItems = new Set();
	// The items that may exist only on the server, so that a restore loses them.
	const unstoredItems = new Set();
	const deletedHobbyIds = new Set();
	let items = [];
	let restoreAccount;

	function exchangeItems(phone) {
		phone.receivedItems.forEach((item) => sentItems.add(item));
		phone.receivedItems = new Set(sentItems);
	}

	async function backUpOrRestore() {
		if (restoreAccount) {
			await restoreAccount();
			items = items.filter((item) => !unstoredItems.has(item));
		} else {
			restoreAccount = await backUpAccount(auth.user.id);
			unstoredItems.clear();
		}
	}

	async function runSyncStep(phone, step) {
		await SYNC_STEPS[step.name](phone, step);
		exchangeItems(phone);
		if (step.name === "sync") {
			unstoredItems.clear();
		}
	}

	async function runItemStep(phone, step) {
		const { name, session, stepIndex, isDiskFull } = step;
		phone.storage.remainingWriteCount = isDiskFull ? 0 : Infinity;
		const { addedItem, removals = [] } = ITEM_STEPS[name](phone, session, step);
		const addedItems = addedItem ? [{ ...addedItem, session, stepIndex }] : [];
		if (isDiskFull) {
			const isPushed = await syncAndKill(phone);
			if (!isPushed) {
				return;
			}
			exchangeItems(phone);
			for (const item of addedItems) {
				sentItems.add(item);
				unstoredItems.add(item);
			}
		} else {
			addedItems.forEach((item) => phone.receivedItems.add(item));
		}
		const remainingItems = items.filter(
			(item) => item.session.id !== session.id || !removals.some((isRemoved) => isRemoved(item)),
		);
		items = [...remainingItems, ...addedItems];
	}

	for (const [stepIndex, randomStep] of steps.entries()) {
		const phone = pickItem(phones, randomStep.phoneIndex);
		timeMs += randomStep.gapMs;
		setTimeZone(randomStep.timeZone);
		phone.setNow(timeMs + randomStep.skewMs);
		const step = { ...resolveStep(phone.store.getState(), randomStep, 2), stepIndex };
		const { name, session, hobby } = step;

		if (name === "backUpOrRestore") {
			await backUpOrRestore();
		} else if (name === "restart") {
			await phone.restartStore();
		} else if (name in SYNC_STEPS) {
			await runSyncStep(phone, step);
		} else if (name in PLAN_STEPS) {
			if (PLAN_STEPS[name](phone.store, step) && name === "deleteHobby") {
				deletedHobbyIds.add(hobby.id);
			}
		} else if (session) {
			await runItemStep(phone, step);
		}
		await phone.store.flushWrites();
	}

	setTimeZone();
	phones.forEach((phone) => phone.setNow(timeMs));
	await syncPhones(phones);
	phones.push(await createManualPhone(auth, timeMs));
	return {
		auth,
		phones,
		items: items.filter(({ session }) => !deletedHobbyIds.has(session.hobbyId)),
	};
}
