from io import BytesIO

import av
import pytest
from PIL import Image

from faunaday.records.media import video_stills
from tests.media_files import MP4_BYTES, post_file


def encode_video(rotation):
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("h264", rate=10, width=64, height=48)
        stream.set_display_rotation(rotation)
        container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 48)))))
        container.mux(stream.encode())
    return output.getvalue()


@pytest.mark.parametrize(("rotation", "expected_size"), [(0, (64, 48)), (-90, (48, 64))])
def test_video_gets_an_upright_still(owner_client, create_animal, rotation, expected_size):
    media = post_file(owner_client, encode_video(rotation), animalId=create_animal()["id"]).json()

    response = owner_client.get(f"/media/{media['id']}/thumbnail")

    assert Image.open(BytesIO(response.content)).size == expected_size


def test_undecodable_video_is_still_stored(owner_client, create_animal):
    response = post_file(owner_client, MP4_BYTES, animalId=create_animal()["id"])

    assert response.json()["uploadState"] == "uploaded"


def test_video_is_stored_without_a_still_after_the_decoder_timeout(
    owner_client, create_animal, monkeypatch
):
    monkeypatch.setattr(video_stills, "DECODER_TIMEOUT_SECONDS", 0)

    media = post_file(owner_client, encode_video(0), animalId=create_animal()["id"]).json()

    assert owner_client.get(f"/media/{media['id']}").status_code == 200
    assert owner_client.get(f"/media/{media['id']}/thumbnail").status_code == 404
