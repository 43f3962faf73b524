"""Stand-ins for the engine and the broker, for tests of the API's own rules."""

from vertecor.engine.results import Landmarks, Measurement, Point, SpineLengths
from vertecor.task_queue import TaskQueue

VERTEBRA_EDGES = [Point(x=200 + 60 * index, y=200) for index in range(9)]
MEASUREMENT = Measurement(
    vhs=10.4,
    vlas=2.1,
    long_axis_vertebrae=5.7,
    short_axis_vertebrae=4.7,
    confidence=0.9,
    view_ok=True,
    reason=None,
    model_version="fake",
    image_width=1280,
    image_height=1024,
    landmarks=Landmarks(
        carina_ventral=Point(x=400, y=400),
        apex=Point(x=500, y=730),
        short_a=Point(x=310, y=570),
        short_b=Point(x=580, y=490),
        t4_cranial=VERTEBRA_EDGES[0],
        vertebra_edges=VERTEBRA_EDGES,
        la_carina=Point(x=400, y=400),
        la_caudal=Point(x=520, y=440),
    ),
    spine_lengths=SpineLengths(
        long_axis=VERTEBRA_EDGES[:7], short_axis=VERTEBRA_EDGES[:6], left_atrium=VERTEBRA_EDGES[:3]
    ),
)


class FakeEngine:
    """Calls `side_effect`, then raises `error` or returns `MEASUREMENT`."""

    def __init__(self, error=None, side_effect=lambda: None):
        self.error = error
        self.side_effect = side_effect
        self.calls = []

    def measure_radiograph(self, image, framing):
        self.calls.append((image, framing))
        self.side_effect()
        if self.error is not None:
            raise self.error
        return MEASUREMENT


class RecordingTaskQueue(TaskQueue):
    def __init__(self, settings):
        super().__init__(settings)
        self.enqueued = []

    def enqueue_task(self, name, *arguments):
        self.enqueued.append((name, *arguments))
