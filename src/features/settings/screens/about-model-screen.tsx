import BookOpen from "lucide-react-native/icons/book-open";
import Database from "lucide-react-native/icons/database";
import Gauge from "lucide-react-native/icons/gauge";
import Ruler from "lucide-react-native/icons/ruler";
import Target from "lucide-react-native/icons/target";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Notice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import type { MainScreenProps } from "../../../navigation/routes";
import { DISCLAIMER } from "../../measurements/domain/measurement";
import { TopicCard } from "../components/topic-card";

export function AboutModelScreen({ navigation }: MainScreenProps<"AboutModel">): ReactElement {
  return (
    <ScreenLayout title="About the model" onBack={navigation.goBack}>
      <Notice tone="info" message={DISCLAIMER} />
      <TopicCard
        icon={Ruler}
        title="What it measures"
        statements={[
          "VHS: the heart's long axis plus its short axis, each counted in vertebrae from the front of T4.",
          "VLAS: the distance from the carina to the back of the left atrium, counted the same way.",
        ]}
      />
      <TopicCard
        icon={TriangleAlert}
        color="warning"
        title="Its limits"
        statements={[
          "No veterinarian has validated it. Check the drawn lines on every result.",
          "It is for dogs only. It assumes a right lateral view and does not check which side was down.",
          "An imported photo taken at an angle can be wrong with no warning unless all four edges of the radiograph are in view.",
          "Fluid over the heart's border or misshapen vertebrae can mislead it.",
        ]}
      />
      <TopicCard
        icon={Target}
        title="How accurate it is"
        statements={[
          "On 23 radiographs that it did not learn from, it differed from the model-labelled reference by 0.12 VHS and 0.11 VLAS on average. Photos and low-resolution images differ more.",
          "On three radiographs measured by people, that reference read 0.2 to 0.4 VHS higher than they did.",
          "Its accuracy on your own equipment has not been measured.",
        ]}
      />
      <TopicCard
        icon={Database}
        title="How it was trained"
        statements={[
          "We trained it on public radiographs.",
          "The landmarks it learned from are model-labelled: another computer model placed them, not a person.",
          "The phone photos used to train and test it were simulated.",
        ]}
      />
      <TopicCard
        icon={Gauge}
        title="What confidence means"
        statements={[
          "It is the estimated chance that VHS is within 0.5 and VLAS within 0.3 of the model-labelled reference.",
          "It says nothing about the dog's health.",
        ]}
      />
      <TopicCard
        icon={BookOpen}
        title="Data credits"
        statements={[
          "Radiographic Dataset for VHS determination learning process. Flores Duenas, Gaxiola Camacho and Montaño Gómez (2020), doi:10.17632/ktx4cj55pn.1, CC BY 4.0.",
          "VetXRay. Banzato et al., doi:10.5281/zenodo.19051776, CC BY 4.0.",
          "COVID-19 image data collection (ieee8023/covid-chestxray-dataset), CC BY, as examples of the wrong view.",
        ]}
      />
    </ScreenLayout>
  );
}
