import { syncPhones } from "./manualPhone";

/** Declares the tests of `declareTests` once for each order in which two phones can sync. */
export function describeSyncOrders(declareTests) {
	describe.each([
		["the first", (phones) => phones],
		["the second", (phones) => [...phones].reverse()],
	])("when %s phone syncs before the other", (_description, orderPhones) => {
		declareTests(async function expectOnBothAfterSync(phones, readValue, expected) {
			await syncPhones(orderPhones(phones));
			expect(phones.map(({ store }) => readValue(store))).toMatchObject([expected, expected]);
		});
	});
}
