from django.urls import path

from api.health import HealthView
from photos.views import PhotoView
from sync.views import PullView, PushView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("sync/push", PushView.as_view()),
    path("sync/pull", PullView.as_view()),
    path("media/<uuid:photo_id>", PhotoView.as_view()),
]

handler400 = "api.errors.handle_bad_request"
handler404 = "api.errors.handle_not_found"
handler500 = "api.errors.handle_server_error"
