from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.organisations.access import SIGNED_IN
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, UpdateMixin, Values
from crewfold.todos.models import Todo
from crewfold.todos.serializers import TodoInputSerializer, TodoOrderSerializer, TodoSerializer
from crewfold.todos.services import create_todo, reorder_todos


class TodoViewSet(ListMixin[Todo], CreateMixin[Todo], UpdateMixin[Todo], DestroyMixin[Todo]):
    queryset = Todo.objects.order_by("order")
    serializer_class = TodoSerializer
    input_serializers = {
        "create": TodoInputSerializer,
        "partial_update": TodoInputSerializer,
        "reorder_todos": TodoOrderSerializer,
    }
    access = dict.fromkeys(["list", "destroy", "delete_done_todos", *input_serializers], SIGNED_IN)

    def restrict_queryset(self, queryset: QuerySet[Todo]) -> QuerySet[Todo]:
        return queryset.filter(user=self.actor)

    def create_record(self, values: Values) -> Todo:
        return create_todo(actor=self.actor, **values)

    @extend_schema(responses={204: None})
    @action(["POST"], detail=False, url_path="reorder")
    def reorder_todos(self, request: Request) -> Response:
        reorder_todos(actor=self.actor, **self.validate_body())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @action(["DELETE"], detail=False, url_path="done")
    def delete_done_todos(self, request: Request) -> Response:
        self.get_queryset().filter(done=True).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
