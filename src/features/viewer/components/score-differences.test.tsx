import { render, screen } from "@testing-library/react-native";
import { buildAnalysis } from "../../../../test/builders";
import { buildStudy } from "../../../../test/studies";
import { ScoreDifferences } from "./score-differences";

test("shows the later score minus the earlier one", () => {
  render(<ScoreDifferences earlier={buildStudy({ vhs: 10 })} later={buildStudy({ vhs: 10.6 })} />);

  expect(screen.getByText("VHS +0.6")).toBeOnTheScreen();
});

test.each(["earlier", "later"])("shows no change when the %s study has a warning", (key) => {
  const warnedStudy = buildStudy({ vhs: 13, analysis: buildAnalysis({ viewOk: false }) });
  const pair = { earlier: buildStudy(), later: buildStudy(), [key]: warnedStudy };

  render(<ScoreDifferences {...pair} />);

  expect(screen.getByText("VHS –")).toBeOnTheScreen();
});
