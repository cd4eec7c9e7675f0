import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { logExtraSession, openTestStore } from "@dev/testing/openTestStore";
import { dismissAbsence } from "../actions/noticeActions";
import { addTimeOff } from "../actions/timeOffActions";
import { selectAbsence } from "./absenceSelectors";
import { selectCurrentStreakDays } from "./streakSelectors";

/** Guitar is on Mon, Wed and Fri, and was last practised on Wednesday 3 March. */
function openStoreOn(date) {
	const sessions = [buildDoneSession("2027-03-01"), buildDoneSession("2027-03-03")];
	return openTestStore(`${date}T10:00`, { hobbies: [buildHobby()], sessions });
}

test("two missed days are no absence", async () => {
	expect(selectAbsence((await openStoreOn("2027-03-10")).getState())).toBeNull();
});

test("an absence runs from the first missed day to yesterday", async () => {
	expect(selectAbsence((await openStoreOn("2027-03-14")).getState())).toEqual({
		startDate: "2027-03-05",
		endDate: "2027-03-13",
	});
});

test.each(["2027-03-14", "2027-09-14"])(
	"taking the absence off on %s restores the streak",
	async (date) => {
		const store = await openStoreOn(date);

		addTimeOff(store, selectAbsence(store.getState()));

		expect(selectCurrentStreakDays(store.getState())).toBe(2);
	},
);

test("an absence of several years is cut to the longest time off", async () => {
	const store = await openStoreOn("2030-03-14");

	expect(selectAbsence(store.getState())).toEqual({
		startDate: "2029-03-14",
		endDate: "2030-03-13",
	});
});

test("practice today does not end an absence", async () => {
	const store = await openStoreOn("2027-03-14");

	logExtraSession(store, "2027-03-14");

	expect(selectAbsence(store.getState())).not.toBeNull();
});

test("a dismissed absence is not offered again after one more missed day", async () => {
	const store = await openStoreOn("2027-03-14");
	dismissAbsence(store);

	store.setNow("2027-03-16T10:00");

	expect(selectAbsence(store.getState())).toBeNull();
});
